/* The app's root, and the element that each Modal appends to the body. */
#root,
body > div:has([aria-modal]) {
    position: fixed;
    top: var(--screen-top);
    left: var(--screen-left);
    width: var(--screen-width);
    height: var(--screen-height);
    border-radius: var(--screen-radius);
    /* Also makes this element the containing block of a Modal's fixed content. */
    contain: strict;
    user-select: none;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
.framed body > div[style*='safe-area-inset-top'] {
    padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A TextInput on a phone has no focus outline, and a multiline one grows with its text. */
:is(input, textarea)[dir] {
    outline: none;
    min-width: 0;
}

textarea[dir] {
    field-sizing: content;
}

/* react-native-web ignores thumbColor while a Switch is on, and draws the thumb in teal. */
div:has(+ [role='switch']:checked) {
    background-color: #ffffff !important;
}
