import { findCaseVariant } from '../../helpers/wifiTriggers';

describe('findCaseVariant', () => {
    test.each([
        ['labnet', ['Library', 'LabNet'], 'LabNet'],
        ['labnet', ['LabNet', 'labnet'], null],
        ['lab', ['LabNet'], null],
        ['labnet', [], null],
    ])('for %p among %j returns %p', (typedSsid, visibleSsids, expectedSsid) => {
        expect(findCaseVariant(typedSsid, visibleSsids)).toBe(expectedSsid);
    });
});
