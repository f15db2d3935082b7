import mapValues from 'lodash/mapValues';
import { FakeDeviceError } from './FakeDeviceError';

// Records asynchronous service calls and injects faults into them. A call is named 'service.method'.
export function createCallInterceptor({ asyncServices, appProcess, onCallFailed, onCallFinished }) {
    let recordedCalls = null;
    let faults = [];

    function addFault(fault) {
        const [serviceName, methodName] = fault.name.split('.');
        if (!asyncServices[serviceName]?.[methodName]) {
            throw new Error(`name must be an asynchronous service method, got ${fault.name}`);
        }
        faults.push(fault);
    }

    function applyFaults(name, args) {
        const fault = faults.find((candidate) => candidate.name === name && candidate.count > 0);
        if (!fault) {
            return;
        }
        if (fault.skipCount > 0) {
            fault.skipCount -= 1;
            return;
        }
        fault.count -= 1;
        if (fault.killsApp) {
            appProcess.kill();
            throw new FakeDeviceError(`The process was killed before ${name}`);
        }
        onCallFailed(name, args);
        throw new FakeDeviceError(`Injected failure in ${name}`);
    }

    function wrapMethod(instance, name, method) {
        return async (...args) => {
            if (!instance.isAlive) {
                throw new FakeDeviceError(`The process was killed before ${name}`);
            }
            recordedCalls?.push({ name, args });
            applyFaults(name, args);
            const result = method(...args);
            onCallFinished();
            return result;
        };
    }

    return {
        wrapServices: (instance) =>
            mapValues(asyncServices, (service, serviceName) =>
                mapValues(service, (method, methodName) =>
                    wrapMethod(instance, `${serviceName}.${methodName}`, method),
                ),
            ),
        controls: {
            startRecordingCalls() {
                recordedCalls = [];
            },
            getServiceCalls: () => [...(recordedCalls ?? [])],
            failCalls: (name, { count = 1, skipCount = 0 } = {}) => addFault({ name, count, skipCount }),
            killAppBeforeCall: (name, { skipCount = 0 } = {}) =>
                addFault({ name, count: 1, skipCount, killsApp: true }),
            clearFailures() {
                faults = [];
            },
        },
    };
}
