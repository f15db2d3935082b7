import { getSupportedTriggerTypes } from '../../helpers/availability';
import { selectCapabilities } from '../../store/selectors';
import { getAppState, launchEmptyApp } from '../support/fixtures';

describe('getSupportedTriggerTypes', () => {
    test.each([
        ['android', ['time', 'location', 'contact', 'wifi']],
        ['ios', ['time', 'location', 'wifi']],
    ])('on %s returns %j', async (platform, expectedTypes) => {
        const device = await launchEmptyApp({ platform });

        expect(getSupportedTriggerTypes(selectCapabilities(getAppState(device)))).toEqual(expectedTypes);
    });
});
