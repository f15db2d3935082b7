/* No rule uses :has(), which makes every layout several times slower. */

/* The app's root, and the element that each Modal appends to the body. */
#root,
body > div:not([id], [style], :empty) {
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

/* The container of a sheet. A browser scrolls hidden overflow to reveal a focused input, which displaces the sheet. */
div[style$='bottom: 0px; overflow: hidden;'] {
    overflow: clip !important;
}

/* A TextInput on a phone has no focus outline, and a multiline one grows with its text. */
:is(input, textarea)[dir] {
    outline: none;
    min-width: 0;
}

textarea[dir] {
    field-sizing: content;
}

/* react-native-web draws a Switch of this size, with a thin track and a teal thumb. A phone draws it as below. */
div[style='height: 20px; width: 40px;'] {
    scale: 1.25;
    margin-inline: 5px;

    & > :nth-child(1) {
        height: 100%;
    }

    & > :nth-child(2) {
        scale: 0.8;
        background-color: #ffffff !important;
    }
}
