:root {
    --page: #daded6;
    --surface: #ffffff;
    --control: #eaede7;
    --text: #1b211c;
    --text-muted: #59645b;
    --primary: #35603f;
    --on-primary: #ffffff;
    --launcher: linear-gradient(160deg, #dff0e2, #e6dcf5);
    --screen-radius: 0px;
    --inset-top: 0px;
    --inset-bottom: 0px;
    background: var(--page);
}

:root[data-color-scheme='dark'] {
    --page: #303631;
    --surface: #1c211d;
    --control: #323a33;
    --text: #e9ede8;
    --text-muted: #a6b1a7;
    --primary: #8fd3a8;
    --on-primary: #0f2a18;
    --launcher: linear-gradient(160deg, #21382a, #2d2650);
}

:root.framed {
    --screen-radius: 36px;
    --inset-top: 44px;
    --inset-bottom: 20px;
}

#simulator {
    color: var(--text);
    font:
        13px/18px -apple-system,
        'Segoe UI',
        Roboto,
        Arial,
        sans-serif;
}

:where(#simulator) :where(button, select, input) {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
}

#simulator button:enabled {
    cursor: pointer;
}

#simulator button:is(:active, :disabled) {
    opacity: 0.5;
}

.device {
    position: fixed;
    z-index: 1;
    top: var(--screen-top);
    left: var(--screen-left);
    width: var(--screen-width);
    height: var(--screen-height);
    pointer-events: none;
}

.device-frame,
.launcher {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    border-radius: var(--screen-radius);
}

.device-frame {
    justify-content: space-between;
    box-shadow:
        0 0 0 8px #0b0d0c,
        0 16px 48px #0005;
}

.status-bar {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: var(--inset-top);
    padding: 0 28px;
    font-size: 14px;
    font-weight: 600;
}

.status-bar-network {
    font-size: 12px;
}

.home-indicator {
    width: 120px;
    height: 4px;
    margin: 0 auto 7px;
    border-radius: 2px;
    background: var(--text);
}

.launcher {
    align-items: center;
    justify-content: flex-end;
    padding-bottom: 56px;
    background: var(--launcher);
    font-size: 14px;
    pointer-events: auto;
}

.launcher button {
    padding: 15px 28px;
    border-radius: 24px;
    background: var(--primary);
    color: var(--on-primary);
    font-weight: 600;
}

.banners {
    position: absolute;
    inset: calc(var(--inset-top) + 8px) 8px auto;
    display: grid;
    gap: 1px;
    max-width: 420px;
    max-height: 60%;
    margin: auto;
    overflow-y: auto;
    border-radius: 20px;
    background: var(--control);
    box-shadow:
        0 0 0 1px var(--control),
        0 8px 28px #0005;
    pointer-events: auto;
}

.banners:empty {
    display: none;
}

.banner {
    display: grid;
    grid-template-columns: 1fr 44px;
    background: var(--surface);
    font-size: 14px;
}

.banner-content {
    display: grid;
    gap: 3px;
    padding: 12px 16px 8px;
    overflow-wrap: anywhere;
    text-align: start;
}

.banner-content :is(small, span),
.banner-dismiss {
    color: var(--text-muted);
}

.banner-dismiss {
    height: 44px;
    font-size: 20px;
}

.banner-actions button {
    height: 44px;
    padding: 0 16px;
    color: var(--primary);
    font-weight: 600;
}

.date-time-picker {
    margin: 8px 12px 12px;
    padding: 11px 14px;
    border: 1.5px solid;
    border-radius: 14px;
    outline: none;
    background: var(--surface);
    color: var(--text);
    font:
        16px/22px -apple-system,
        'Segoe UI',
        Roboto,
        Arial,
        sans-serif;
}
