import type {Locator, Page} from '@playwright/test';
import type {SceneName} from '../../dev/simulation/scenes';
import {CATALOGS} from '../../i18n/catalogs';
import type {Catalog} from '../../i18n/en-US';
import type {Language} from '../../i18n/languages';
import type {Route} from '../../services/navigator';
import type {PermissionStatus} from '../../services/permissions';

/** Called on each visited state, with the element that holds its text. */
export type InspectState = (name: string, root: Locator) => Promise<void>;

/** Moves between the app's states within one page load, in any language. */
export interface ScreenDriver {
  page: Page;
  screen: Locator;
  /** Opens `route` as the only screen, or over `parentRoute`. */
  open(route: Route, parentRoute?: Route): Promise<void>;
  /** Presses the first button that shows the message. */
  press(messageId: keyof Catalog): Promise<void>;
  waitForText(messageId: keyof Catalog): Promise<void>;
  setScene(scene: SceneName): Promise<void>;
  setPermissions(status: PermissionStatus): Promise<void>;
  inspect(name: string): Promise<void>;
  inspectDialog(name: string): Promise<void>;
}

/** A layout that measures itself takes a second frame to finish. */
export async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

export function createScreenDriver(
  page: Page,
  language: Language,
  inspectState: InspectState,
): ScreenDriver {
  const screen = page.getByTestId('visible-screen');
  const catalog = CATALOGS[language];

  async function inspect(name: string, root: Locator): Promise<void> {
    await waitForLayout(page);
    await inspectState(name, root);
  }

  return {
    page,
    screen,
    open: (route, parentRoute) =>
      page.evaluate(
        routes => window.preview.navigation.setRoot(...routes),
        parentRoute ? [parentRoute, route] : [route],
      ),
    press: messageId =>
      page
        .getByRole('button')
        .filter({has: page.getByText(catalog[messageId], {exact: true})})
        .first()
        .click(),
    waitForText: messageId =>
      screen.getByText(catalog[messageId], {exact: true}).waitFor(),
    async setScene(scene) {
      await page.getByLabel('Scene').selectOption(scene);
    },
    setPermissions: status =>
      page.evaluate(nextStatus => {
        window.preview.services.permissions.status = nextStatus;
        window.preview.services.device.setForeground(true);
      }, status),
    inspect: name => inspect(name, screen),
    inspectDialog: name => inspect(name, page.getByRole('dialog').last()),
  };
}
