import { AccessibilityInfo, TextInput } from 'react-native';

const MAX_TAP_DISTANCE_PX = 10;
let pointerDownEvent = null;

// BottomSheetTextInput calls this on blur.
TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField();

// react-native-web always answers true, because a browser cannot detect a screen reader.
AccessibilityInfo.isScreenReaderEnabled = async () => false;

function recordPointerDown(event) {
    pointerDownEvent = event;
}

// A browser sends a click at the end of a mouse swipe or drag. A click from the keyboard has a detail of 0.
function suppressClickAfterDrag(event) {
    if (event.detail === 0 || pointerDownEvent === null) {
        return;
    }
    const distancePx = Math.hypot(event.clientX - pointerDownEvent.clientX, event.clientY - pointerDownEvent.clientY);
    if (distancePx > MAX_TAP_DISTANCE_PX) {
        event.stopPropagation();
    }
}

window.addEventListener('pointerdown', recordPointerDown, { capture: true });
window.addEventListener('click', suppressClickAfterDrag, { capture: true });
