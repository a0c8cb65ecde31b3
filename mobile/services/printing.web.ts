import type * as native from './printing';

let frame: HTMLIFrameElement | undefined;

/** expo-print would print the app's own page here. The frame stays until the next job, as a dialog may still need it. */
export const printPage: typeof native.printPage = async (html) => {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.setAttribute('sandbox', 'allow-same-origin allow-modals');
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  page.srcdoc = html;
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  page.contentWindow?.print();
};

export const sharePage: typeof native.sharePage = null;
