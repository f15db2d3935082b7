import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createPlaceKey } from '../../helpers/placeIndex';
import { createAirportPlaces } from './airports';
import { serializePlaces } from './serialization';
import { readAirports, readRecentTowns, readStations, readTowns, readWards } from './sources';
import { createNeighborFinder } from './spatialIndex';
import { createStationPlaces } from './stations';
import { createTownPlaces, selectTowns } from './towns';

const OUTPUT_PATH = join(__dirname, '../../assets/places/places.yaml');
const MAX_SIZE_BYTES = 2500000;
const DUPLICATE_RADIUS_KM = 3;

// Of neighbours with the same name, the earliest in places is kept.
function removeDuplicates(places) {
    const entries = places.map((place, index) => ({ ...place, index, key: createPlaceKey(place.labels[0]) }));
    const findEntries = createNeighborFinder(entries);
    return entries.filter((entry) =>
        findEntries(entry, DUPLICATE_RADIUS_KM).every(({ key, index }) => key !== entry.key || index >= entry.index),
    );
}

async function generatePlaces() {
    const allTowns = readTowns();
    const stations = await readStations();
    const towns = selectTowns(allTowns, await readWards(), readRecentTowns());
    const places = removeDuplicates([
        ...createAirportPlaces(readAirports(), createNeighborFinder(towns)),
        ...createTownPlaces(towns, stations),
        ...createStationPlaces(stations, createNeighborFinder(allTowns)),
    ]);

    const text = serializePlaces(places);
    const sizeBytes = Buffer.byteLength(text);
    if (sizeBytes > MAX_SIZE_BYTES) {
        throw new Error(`sizeBytes must be at most ${MAX_SIZE_BYTES}, got ${sizeBytes}`);
    }
    writeFileSync(OUTPUT_PATH, text);
    console.log(`Wrote ${places.length} places (${sizeBytes} bytes) to ${OUTPUT_PATH}`);
}

generatePlaces();
