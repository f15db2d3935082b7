import './browserPolyfills';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { createRoot } from 'react-dom/client';
import AppWindow from './simulator/AppWindow';
import { createSimulator } from './simulator/createSimulator';
import Simulator from './simulator/Simulator';

const simulator = createSimulator();
window.simulator = simulator;
simulator.startDevice();

registerRootComponent(() => <AppWindow device={simulator.device} />);

// The app's root element is the simulated screen, so the frame and the panel need a root of their own.
const simulatorElement = document.body.appendChild(document.createElement('div'));
simulatorElement.id = 'simulator';
createRoot(simulatorElement).render(<Simulator simulator={simulator} />);

// Without an icon link before the load event, the browser requests /favicon.ico and logs an error.
const iconLink = document.head.appendChild(document.createElement('link'));
iconLink.rel = 'icon';
iconLink.href = Asset.fromModule(require('../assets/images/icon.png')).uri;
