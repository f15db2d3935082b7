import { ScrollView } from 'react-native';
import { useStyles } from '../hooks/appContext';

export default function ScrollColumn({ ref, children }) {
    const { tw } = useStyles();
    return (
        <ScrollView
            ref={ref}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`content-column gap-4 px-4 pb-6 pt-1`}
        >
            {children}
        </ScrollView>
    );
}
