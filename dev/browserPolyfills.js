// Makes react-native-web behave like a phone. Libraries read these APIs on import, so this module loads first.
import './polyfills/appearance';
import './polyfills/backHandler';
import './polyfills/dimensions';
import './polyfills/direction';
import './polyfills/input';
import './polyfills/measureLayout';
import './polyfills/slider';
import './polyfills/polyfills.css';
