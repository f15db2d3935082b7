import { Ionicons } from '@react-native-vector-icons/ionicons';
import { I18nManager } from 'react-native';
import { useStyles } from '../hooks/appContext';

const DIRECTIONAL_ICONS = ['arrow-back', 'arrow-undo', 'chevron-forward'];
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

// Icons are decorative: the control around one carries the label.
export default function Icon({ name, size = 20, color = 'text' }) {
    const { colors } = useStyles();
    const isMirrored = I18nManager.isRTL && DIRECTIONAL_ICONS.includes(name);
    return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={isMirrored && MIRRORED_STYLE} />;
}
