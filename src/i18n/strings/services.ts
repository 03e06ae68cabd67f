import { defineStrings } from '../define-strings';

export const services = defineStrings({
  en: {
    anotherTab: {
      title: 'Already open in another tab',
      message: 'Your saved seats can be open in only one tab at a time. Close the other tab, then retry.',
    },
    noStorage: {
      title: 'Could not open the app’s data',
      message: 'Check that this device has free space. In a browser, use a normal window, not a private one.',
    },
    fault: {
      damaged:
        'Your saved data is damaged and has been left untouched, so nothing can be saved. To start a new list, clear this app’s data or reinstall it.',
      newer:
        'Your saved data comes from a newer version of the app and has been left untouched. Update the app to use it.',
      unwritable:
        'Your saved data could not be opened and has been left untouched. Free some space, then open the app again.',
    },
    settingNotSaved: 'Could not save that setting. It lasts until you close the app.',
    update: { ready: 'A new version is ready', action: 'Update' },
  },
  ja: {
    anotherTab: {
      title: '別のタブで開いています',
      message:
        '保存した座席は、同時に1つのタブでしか開けません。ほかのタブを閉じてから、もう一度お試しください。',
    },
    noStorage: {
      title: 'アプリのデータを開けませんでした',
      message:
        '端末の空き容量をご確認ください。ブラウザでは、プライベートモードではない通常のウィンドウで開いてください。',
    },
    fault: {
      damaged:
        '保存データが破損しているため、保存できません。データには手を加えていません。新しく始めるには、アプリのデータを消去するか、再インストールしてください。',
      newer:
        '保存データは新しいバージョンのアプリで作られています。データには手を加えていません。アプリを更新してください。',
      unwritable:
        '保存データを開けませんでした。データには手を加えていません。空き容量を確保して、アプリを開き直してください。',
    },
    settingNotSaved: '設定を保存できませんでした。アプリを閉じるまでは有効です。',
    update: { ready: '新しいバージョンがあります', action: '更新' },
  },
});
