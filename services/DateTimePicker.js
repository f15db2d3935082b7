import { Platform } from 'react-native';
import DateTimeDialog from './DateTimeDialog';
import InlineDateTimePicker from './InlineDateTimePicker';

export default function DateTimePicker(props) {
    return Platform.OS === 'android' ? <DateTimeDialog {...props} /> : <InlineDateTimePicker {...props} />;
}
