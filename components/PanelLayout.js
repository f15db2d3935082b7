import { View } from 'react-native';
import { useStyles } from '../hooks/appContext';
import { useIsPhoneLandscape } from '../hooks/useIsPhoneLandscape';

// Puts a Panel below the children, or beside them on a phone in landscape.
export default function PanelLayout({ panel, children }) {
    const { tw } = useStyles();
    const isPhoneLandscape = useIsPhoneLandscape();
    return (
        <View pointerEvents="box-none" style={tw`flex-1 ${isPhoneLandscape ? 'flex-row' : ''}`}>
            <View pointerEvents="box-none" style={tw`flex-1`}>
                {children}
            </View>
            {panel}
        </View>
    );
}
