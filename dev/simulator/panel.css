#simulator {
    --panel-width: min(328px, 100vw - 32px);
}

.panel {
    position: fixed;
    z-index: 2;
    inset: 0 0 0 auto;
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
    gap: 14px;
    box-sizing: border-box;
    width: var(--panel-width);
    padding: 18px;
    overflow-y: auto;
    background: var(--surface);
    box-shadow: 0 0 32px #0004;
    font-family: Poppins-Regular, sans-serif;
    accent-color: var(--primary);
}

.framed .panel {
    inset: var(--screen-top) auto auto calc(var(--screen-left) + var(--screen-width) + 40px);
    max-height: var(--screen-height);
    border-radius: 20px;
    box-shadow: none;
}

.panel :is(h2, h3, summary, button.primary, details p) {
    font-family: Poppins-SemiBold, sans-serif;
    font-weight: normal;
}

.panel h2 {
    margin: 0;
    font-size: 16px;
}

.panel :is(h3, summary) {
    margin: 0;
    font-size: 13px;
}

.panel section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
}

.panel :is(header, label),
.panel-row {
    display: flex;
    align-items: center;
    gap: 6px;
}

.panel :is(header, details label) {
    justify-content: space-between;
}

.panel :is(header, summary) span {
    float: right;
    color: var(--text-muted);
    font-family: Poppins-Regular, sans-serif;
    font-size: 12px;
}

.panel :is(button, select, input[list]) {
    box-sizing: border-box;
    height: 32px;
    padding: 0 6px;
    border-radius: 8px;
    background: var(--control);
    white-space: nowrap;
}

.panel-row > * {
    flex: 1;
}

.panel-row > :is(input, .primary) {
    flex: 2;
    min-width: 0;
}

.panel button.primary {
    background: var(--primary);
    color: var(--on-primary);
}

.panel summary {
    cursor: pointer;
}

.panel details :is(label, p) {
    margin: 6px 0 0;
}

.panel details p {
    color: var(--primary);
}

/* Narrower than the app's 16 px screen margin, so it covers no control. */
.panel-handle {
    position: fixed;
    z-index: 2;
    top: 40%;
    right: 0;
    width: 12px;
    height: 56px;
    padding: 0;
    border-radius: 8px 0 0 8px;
    background: var(--text-muted);
    opacity: 0.6;
}

.panel-handle[aria-expanded='true'] {
    right: var(--panel-width);
    width: 28px;
    opacity: 1;
}
