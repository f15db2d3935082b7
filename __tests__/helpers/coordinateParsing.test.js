import * as fc from 'fast-check';
import { parseCoordinates } from '../../helpers/coordinateParsing';

const WARSAW = { lat: 52.23, lng: 21.01 };

describe('parseCoordinates', () => {
    test.each([
        '52.23, 21.01',
        '52.23,21.01',
        '  52.23   21.01\n',
        '52.23; 21.01',
        '(52.23, 21.01)',
        '[52.23, 21.01]',
        '+52.23, +21.01',
        '52,23 21,01',
        '52,23, 21,01',
        '52,23,21,01',
        '52,23; 21,01',
        '٥٢٫٢٣، ٢١٫٠١',
        '\u200e52.23, 21.01\u200f',
        '５２．２３，２１．０１',
        '52.23N 21.01E',
        '52.23° N, 21.01° E',
        'n 52.23 e 21.01',
        '21.01E, 52.23N',
        'Lat: 52.23, Long: 21.01',
    ])('reads the text %j', (text) => {
        expect(parseCoordinates(text)).toEqual(WARSAW);
    });

    test.each(['-33.45, -70.67', '−33.45 −70.67', '33.45 S, 70.67 W', '33,45° S, 70,67° O', 'geo:-33.45,-70.67'])(
        'reads the southern and western hemispheres in %s',
        (text) => {
            expect(parseCoordinates(text)).toEqual({ lat: -33.45, lng: -70.67 });
        },
    );

    test.each([
        `52°13'48.0"N 21°00'36.0"E`,
        '52° 13′ 48″ N, 21° 0′ 36″ E',
        '52°13’48”N 21°00’36”E',
        `N 52° 13.8' E 21° 0.6'`,
    ])('reads the minutes and seconds in %s', (text) => {
        expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(52.23, 6), lng: expect.closeTo(21.01, 6) });
    });

    test.each([
        'geo:52.23,21.01',
        'GEO:52.23,21.01,110;u=35',
        'geo:52.23,21.01?z=15',
        'geo:52.23,21.01?q=coffee',
        'geo:0,0?q=52.23,21.01(Central Gym)',
        'geo:0,0?q=52.23%2C21.01%28Gym%29',
        'https://www.google.com/maps/@52.23,21.01,15z',
        'https://www.google.com/maps/search/?api=1&query=52.23%2C21.01',
        'https://www.google.com/maps/search/52.23,+21.01?entry=tts',
        'https://maps.apple.com/?ll=52.23,21.01&q=Dropped%20Pin',
        'https://maps.apple.com/place?coordinate=52.23,21.01&name=Caf%C3',
        'https://www.openstreetmap.org/#map=15/52.23/21.01',
        'https://www.bing.com/maps?cp=52.23%7E21.01&lvl=16',
        'Meet here: https://maps.google.com/?q=52.23,21.01 at 5',
    ])('reads the link %s', (text) => {
        expect(parseCoordinates(text)).toEqual(WARSAW);
    });

    test.each([
        'https://www.google.com/maps/place/Gym/@52.2,21.1,17z/data=!3m1!4b1!8m2!3d52.23!4d21.01',
        'https://www.openstreetmap.org/?mlat=52.23&mlon=21.01#map=12/52.2/21.1',
    ])('prefers the marker to the centre of the view in %s', (text) => {
        expect(parseCoordinates(text)).toEqual(WARSAW);
    });

    test.each(['90.1, 21.01', '52.23, -180.5', 'geo:95,10', `52°61'00"N 21°00'36"E`])(
        'rejects the out-of-range %s',
        (text) => {
            expect(parseCoordinates(text)).toBeNull();
        },
    );

    test.each([
        '',
        '10 20',
        '52,23',
        '52.23',
        '52,23,21',
        '1.2.3 4.5',
        'Terminal 1, 2',
        '10.30 11.45 meeting',
        '52.23N 21.01S',
        '52.23E 21.01W',
        'geo:0,0?q=1+High+St',
        'https://maps.google.com/?q=10,12+High+St',
        'https://maps.app.goo.gl/a1B2c3',
    ])('finds no position in %j', (text) => {
        expect(parseCoordinates(text)).toBeNull();
    });

    test('reads back any position printed with six decimals', () => {
        const createAngleArbitrary = (limit) =>
            fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6);

        fc.assert(
            fc.property(createAngleArbitrary(90), createAngleArbitrary(180), (lat, lng) => {
                expect(parseCoordinates(`${lat.toFixed(6)}, ${lng.toFixed(6)}`)).toEqual({ lat, lng });
            }),
        );
    });
});
