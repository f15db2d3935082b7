import FixButton from '../FixButton';
import ListRow from '../ListRow';

// reason is the name of the missing capability, or null when nothing is missing.
export default function CapabilityRow({ reason, ...rowProps }) {
    return reason ? (
        <ListRow subtitleColor="warning" accessory={<FixButton reason={reason} />} {...rowProps} />
    ) : (
        <ListRow endIcon="checkmark-circle" endIconColor="primary" {...rowProps} />
    );
}
