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

/* react-native-web draws a small Switch with a teal thumb. These rules give it the shape that it has on a phone. */
div:has(> [role='switch']) {
    width: 48px !important;
    height: 28px !important;
    justify-content: center;
}

div:has(> [role='switch']:disabled) {
    opacity: 0.4;
}

div:has(> [role='switch']) > :first-child {
    height: 100% !important;
    border-radius: 14px !important;
}

div:has(+ [role='switch']) {
    width: 22px !important;
    height: 22px !important;
    inset: auto !important;
    margin: 0 3px !important;
    background-color: #ffffff !important;
}

div:has(+ [role='switch']:checked) {
    align-self: flex-end !important;
}
