export default function Launcher({ device }) {
    return (
        <div className="launcher">
            <p>The app is closed. Its reminders appear here.</p>
            <button onClick={() => device.launchApp()}>Open Thereupon</button>
        </div>
    );
}
