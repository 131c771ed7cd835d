import { createInstance } from "i18next";

import en from "./en.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance({
  lng: "en",
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
  initAsync: false,
});
void i18n.init();

/** Pass users' text only as a message's last variable: i18next fills later ones inside it too. */
export const t = i18n.t;
