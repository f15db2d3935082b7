import { readFile } from 'node:fs/promises';
import path from 'node:path';
import createAppConfig from '../../app.config';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const appConfig = createAppConfig();
const { adaptiveIcon } = appConfig.android;
const notificationOptions = getPluginOptions('expo-notifications');
const splashOptions = getPluginOptions('expo-splash-screen');

function getPluginOptions(pluginName) {
    const [, options] = appConfig.plugins.filter(Array.isArray).find(([name]) => name === pluginName);
    return options;
}

// The OS draws these images, so imageStyle reproduces its size, mask and background.
function createImageState(name, imagePath, imageStyle) {
    return {
        name,
        async setUp({ page, colorScheme }) {
            const { backgroundColor } = colorScheme === 'dark' ? splashOptions.dark : splashOptions;
            const base64Image = await readFile(path.join(PROJECT_DIRECTORY, imagePath), 'base64');
            await page.goto('about:blank');
            await page.setContent(`
                <body style="display: flex; height: 100vh; margin: 0; background: ${backgroundColor}">
                    <img alt="${name}" style="margin: auto; ${imageStyle}" src="data:image/png;base64,${base64Image}">
                </body>`);
            return page.getByAltText(name);
        },
    };
}

export const ICON_STATES = [
    createImageState('app-icon', appConfig.icon, 'width: 180px; border-radius: 22.5%'),
    createImageState(
        'adaptive-icon',
        adaptiveIcon.foregroundImage,
        `width: 270px; clip-path: circle(90px); background: ${adaptiveIcon.backgroundColor}`,
    ),
    createImageState(
        'notification-icon',
        notificationOptions.icon,
        `width: 48px; padding: 16px; border-radius: 50%; background: ${notificationOptions.color}`,
    ),
    createImageState('splash', splashOptions.image, `width: ${splashOptions.imageWidth}px`),
];
