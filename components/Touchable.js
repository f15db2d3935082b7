import { Pressable } from 'react-native';
import { useStyles } from '../hooks/appContext';

export default function Touchable({ style, ...pressableProps }) {
    const { tw } = useStyles();
    return <Pressable role="button" style={({ pressed }) => [style, pressed && tw`opacity-60`]} {...pressableProps} />;
}
