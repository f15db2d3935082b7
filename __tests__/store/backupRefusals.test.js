import times from 'lodash/times';
import { buildTimeTrigger, getAppState, getStorageSnapshot, launchAppWithTask } from '../support/fixtures';
import backup from './fixtures/backupFormat1.json';

const BACKUP_TEXT = JSON.stringify(backup, null, 2);
const [firstTask, ...otherTasks] = backup.tasks;
const [firstTrigger] = backup.triggers;

const buildBackupText = (changes) => JSON.stringify({ ...backup, ...changes });
const buildTextWithTask = (fields) => buildBackupText({ tasks: [{ ...firstTask, ...fields }, ...otherTasks] });
const buildTextWithTrigger = (fields) => buildBackupText({ triggers: [{ ...firstTrigger, ...fields }] });

describe('importBackup', () => {
    test.each([
        ['an empty file', 'wrongFormat', ''],
        ['a CSV file', 'wrongFormat', 'title,notes\nBuy milk,'],
        ['JSON null', 'wrongFormat', 'null'],
        ['a JSON array', 'wrongFormat', '[]'],
        ["another app's JSON", 'wrongFormat', '{"version":1,"tasks":[]}'],
        ['half of a backup', 'truncated', BACKUP_TEXT.slice(0, BACKUP_TEXT.length / 2)],
        ['a backup without its last character', 'truncated', BACKUP_TEXT.slice(0, -1)],
        ['format version 2', 'newerFormat', buildBackupText({ version: 2, tasks: {} })],
        ['11 MB of ASCII', 'oversized', BACKUP_TEXT + ' '.repeat(11_000_000)],
        ['12 MB in 4 million characters', 'oversized', buildBackupText({ padding: '東'.repeat(4_000_000) })],
        ['a missing collection', 'invalidRecord', buildBackupText({ triggers: undefined })],
        ['a duplicate task id', 'invalidRecord', buildBackupText({ tasks: [firstTask, ...backup.tasks] })],
        ['a blank title', 'invalidRecord', buildTextWithTask({ title: ' ' })],
        ['a title of 201 characters', 'invalidRecord', buildTextWithTask({ title: 'a'.repeat(201) })],
        ['an unparsable updatedAt', 'invalidRecord', buildTextWithTask({ updatedAt: 'yesterday' })],
        ['a trigger without its task', 'invalidRecord', buildTextWithTrigger({ taskId: 'task-404' })],
        ['an unknown trigger type', 'invalidRecord', buildTextWithTrigger({ type: 'bluetooth' })],
        [
            '11 triggers on one task',
            'invalidRecord',
            buildBackupText({ triggers: times(11, (index) => ({ ...firstTrigger, id: `trigger-${index}` })) }),
        ],
        [
            'a saved place at latitude 91',
            'invalidRecord',
            buildBackupText({ savedPlaces: [{ ...backup.savedPlaces[0], lat: 91 }] }),
        ],
    ])('refuses %s as %s and changes nothing', async (_, cause, text) => {
        const { device } = await launchAppWithTask({ triggers: [buildTimeTrigger()] });
        const state = getAppState(device);
        const snapshot = getStorageSnapshot(device);

        await expect(state.importBackup(text)).rejects.toMatchObject({ translationKey: `errors.backup.${cause}` });

        expect(getAppState(device)).toEqual(state);
        expect(getStorageSnapshot(device)).toEqual(snapshot);
    });
});
