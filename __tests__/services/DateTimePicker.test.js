import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from '../../services/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'NativeDateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2027-02-03T09:00:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 60 } };
const PROPS = {
    mode: 'date',
    value: new Date('2027-02-02T09:00:00Z'),
    languageTag: 'pl-PL',
    uses24HourClock: true,
    colorScheme: 'dark',
    accentColor: '#8FD3A8',
    accessibilityLabel: 'Date',
    onChange: jest.fn(),
    onClose: jest.fn(),
};

function getDialogOptions() {
    return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
    jest.clearAllMocks();
    render(<DateTimePicker {...PROPS} />);
});

if (Platform.OS === 'android') {
    test('opens the dialog on mount', () => {
        const { value } = PROPS;

        expect(getDialogOptions()).toMatchObject({ mode: 'date', value, is24Hour: true });
    });

    test('does not reopen the dialog on a rerender with new props', () => {
        screen.rerender(<DateTimePicker {...PROPS} value={SELECTED_DATE} onChange={jest.fn()} onClose={jest.fn()} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test('calls the latest onChange and then onClose when confirmed', () => {
        const calls = [];
        screen.rerender(
            <DateTimePicker {...PROPS} onChange={(date) => calls.push(date)} onClose={() => calls.push('close')} />,
        );

        getDialogOptions().onValueChange(CHANGE_EVENT, SELECTED_DATE);

        expect(calls).toEqual([SELECTED_DATE, 'close']);
    });

    test('calls only onClose when cancelled', () => {
        getDialogOptions().onDismiss();

        expect(PROPS.onClose).toHaveBeenCalledTimes(1);
        expect(PROPS.onChange).not.toHaveBeenCalled();
    });

    test('closes and rethrows when the dialog cannot open', () => {
        expect(() => getDialogOptions().onError(new Error('No activity'))).toThrow('No activity');
        expect(PROPS.onClose).toHaveBeenCalledTimes(1);
    });

    test('dismisses the dialog on unmount', () => {
        screen.unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });
}

if (Platform.OS === 'ios') {
    test('passes the value and the colours to the picker', () => {
        const { value, accentColor } = PROPS;

        expect(screen.getByLabelText('Date').props).toMatchObject({
            value,
            accentColor,
            themeVariant: 'dark',
        });
    });

    test.each([
        ['date', 'inline'],
        ['time', 'spinner'],
    ])('shows mode %s with display %s', (mode, display) => {
        screen.rerender(<DateTimePicker {...PROPS} mode={mode} />);

        expect(screen.getByLabelText('Date').props).toMatchObject({ mode, display });
    });

    test.each([
        ['pl-PL', true, 'pl-PL-u-hc-h23'],
        ['en', false, 'en-u-hc-h12'],
        ['ar-u-nu-latn', true, 'ar-u-nu-latn-hc-h23'],
    ])('combines %s and uses24HourClock %s into %s', (languageTag, uses24HourClock, expectedLocale) => {
        screen.rerender(<DateTimePicker {...PROPS} languageTag={languageTag} uses24HourClock={uses24HourClock} />);

        expect(screen.getByLabelText('Date')).toHaveProp('locale', expectedLocale);
    });

    test('reports a selected date and stays open', () => {
        fireEvent(screen.getByLabelText('Date'), 'valueChange', CHANGE_EVENT, SELECTED_DATE);

        expect(PROPS.onChange).toHaveBeenCalledWith(SELECTED_DATE);
        expect(PROPS.onClose).not.toHaveBeenCalled();
    });
}
