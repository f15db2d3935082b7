const STABLE_FRAME_COUNT = 6;

// Reanimated and Animated write styles from JavaScript, so Playwright's handling of CSS animations misses them.
export async function waitForAnimations(page) {
    await page.evaluate(async (requiredFrameCount) => {
        let stableFrameCount = 0;
        const observer = new MutationObserver(() => {
            stableFrameCount = 0;
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        while (stableFrameCount < requiredFrameCount) {
            await new Promise(requestAnimationFrame);
            stableFrameCount += 1;
        }
        observer.disconnect();
    }, STABLE_FRAME_COUNT);
}
