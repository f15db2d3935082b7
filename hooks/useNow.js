import { useEffect, useState } from 'react';
import { useServices } from './appContext';

// The current time, updated each minute.
export function useNow() {
    const { clock } = useServices();
    const [now, setNow] = useState(() => clock.getNow());
    useEffect(() => clock.onTick(() => setNow(clock.getNow())), [clock]);
    return now;
}
