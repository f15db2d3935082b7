import { expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import { i18n } from '../../locales/i18n';

// The label of a row is its title and then its details. In Arabic, a name is wrapped in directional isolates.
function createRowLabelPattern(title) {
    return new RegExp(`^\u2068?${escapeRegExp(title).replace(/\s/g, '\\s')}\u2069?($|,| ·)`);
}

// The page object of the app. A key parameter is a translation key, so that the locators work in every language.
export class AppPage {
    constructor(page, language) {
        this.page = page;
        this.language = language;
        this.taskCards = page.getByTestId('task-card');
        this.dialog = page.getByRole('dialog');
    }

    translate(key, values) {
        return i18n.t(key, { ...values, locale: this.language });
    }

    getControl(role, key, values) {
        return this.page.getByRole(role, { name: this.translate(key, values), exact: true });
    }

    getButton(key, values) {
        return this.getControl('button', key, values);
    }

    getDialogButton(key) {
        return this.dialog.locator(this.getButton(key));
    }

    getTextField(key) {
        return this.getControl('textbox', key);
    }

    getText(key, values) {
        return this.page.getByText(this.translate(key, values)).filter({ visible: true });
    }

    getRow(title) {
        return this.page.getByRole('button', { name: createRowLabelPattern(title) });
    }

    getTranslatedRow(key) {
        return this.getRow(this.translate(key));
    }

    getOption(title) {
        return this.page.getByRole('radio', { name: createRowLabelPattern(title) });
    }

    getTaskCard(title) {
        return this.taskCards.filter({ has: this.getRow(title) });
    }

    async openTab(tabName) {
        await this.getControl('tab', `tabs.${tabName}`).click();
    }

    async openSetting(key) {
        await this.openTab('settings');
        await this.getTranslatedRow(key).click();
    }

    async openNewTask(title = '') {
        await this.getButton('taskList.add').click();
        await this.getTextField('editor.title').fill(title);
    }

    async submitTask() {
        await this.getButton('common.save').click();
        await expect(this.page.getByLabel(this.translate('editor.title'), { exact: true })).toHaveCount(0);
    }

    async openTriggerForm(triggerType) {
        await this.getButton('trigger.add').click();
        await this.dialog.locator(this.getTranslatedRow(`trigger.names.${triggerType}`)).click();
        await expect(this.getControl('dialog', 'trigger.add')).toBeHidden();
    }

    // The editor's "Add trigger" row has the same label, and precedes the form's button in the document.
    async submitTrigger() {
        await this.getButton('trigger.add').last().click();
        await expect(this.page.getByLabel(this.translate('trigger.add'), { exact: true })).toHaveCount(1);
    }

    // text has the format yyyy-MM-dd or HH:mm.
    async fillDateTimeField(key, text) {
        await this.dialog.locator(this.getTranslatedRow(key)).click();
        await this.getTextField(key).fill(text);
        await this.getTextField(key).press('Enter');
    }

    // file is a path or a { name, mimeType, buffer } payload.
    async importBackup(file) {
        const fileChooser = this.page.waitForEvent('filechooser');
        await this.openSetting('backup.import');
        await (await fileChooser).setFiles(file);
    }

    async exportBackup() {
        const download = this.page.waitForEvent('download');
        await this.openSetting('backup.export');
        return download;
    }
}
