// Android does not select a weight inside a family that is loaded at run time, so each file is its own family.
export const FONT_SOURCES = {
    'Poppins-Regular': require('./Poppins-Regular.ttf'),
    'Poppins-Medium': require('./Poppins-Medium.ttf'),
    'Poppins-SemiBold': require('./Poppins-SemiBold.ttf'),
    'Poppins-Bold': require('./Poppins-Bold.ttf'),
    'ReadexPro-Regular': require('./ReadexPro-Regular.ttf'),
    'ReadexPro-Medium': require('./ReadexPro-Medium.ttf'),
    'ReadexPro-SemiBold': require('./ReadexPro-SemiBold.ttf'),
    'ReadexPro-Bold': require('./ReadexPro-Bold.ttf'),
    Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};
