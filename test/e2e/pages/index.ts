import { AccountPage } from './AccountPage';
import { AppPage } from './AppPage';
import { EditorPage } from './EditorPage';
import { HomePage } from './HomePage';
import { SecurityPage } from './SecurityPage';

export function createPageObjects(page) {
  const app = new AppPage(page);
  return {
    page,
    app,
    home: new HomePage(app),
    editor: new EditorPage(app),
    security: new SecurityPage(app),
    account: new AccountPage(app),
  };
}
