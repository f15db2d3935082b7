import { useState } from 'react';
import { DEFAULT_CONTACTS } from '../fakeContacts';
import PanelSection from './PanelSection';
import PanelSelect from './PanelSelect';

const EVENT_LABELS = { callIn: 'Call in', callOut: 'Call out', smsIn: 'SMS in', smsOut: 'SMS out' };
const NAMES_BY_PHONE_NUMBER = {
    ...Object.fromEntries(DEFAULT_CONTACTS.map(({ displayName, phoneNumbers }) => [phoneNumbers[0], displayName])),
    '+48 500 000 000': 'Unknown number',
};

export default function ContactControls({ device }) {
    const [phoneNumber, setPhoneNumber] = useState(DEFAULT_CONTACTS[0].phoneNumbers[0]);

    return (
        <PanelSection title="Calls and SMS" status={phoneNumber}>
            <PanelSelect name="Caller" labels={NAMES_BY_PHONE_NUMBER} value={phoneNumber} onChange={setPhoneNumber} />
            <div className="panel-row">
                {Object.entries(EVENT_LABELS).map(([type, label]) => (
                    <button key={type} onClick={() => device.emitContactEvent({ type, phoneNumber })}>
                        {label}
                    </button>
                ))}
            </div>
        </PanelSection>
    );
}
