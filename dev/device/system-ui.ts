// What the phone's system would draw over the app. It is plain DOM, outside the app's own tree.

const BANNER_MS = 5000;

const SURFACE = `color-scheme: light dark; background: Canvas; color: CanvasText;
  font: 15px/1.35 system-ui, sans-serif; border: 1px solid GrayText; border-radius: 18px`;

interface Caption {
  title: string;
  body: string;
}

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  ...children: (Node | string)[]
) {
  const node = document.createElement(tag);
  node.style.cssText = style;
  node.append(...children);
  return node;
}

function card({ title, body }: Caption, onPress: () => void) {
  const button = element(
    'button',
    `${SURFACE}; display: block; width: 100%; margin-top: 8px; padding: 12px 16px;
      text-align: start; overflow-wrap: anywhere; cursor: pointer; pointer-events: auto`,
    element('strong', 'display: block', title),
    body
  );
  button.addEventListener('click', onPress);
  return button;
}

const tray = element(
  'section',
  'position: fixed; inset: 0 8px auto; max-width: 420px; margin: auto; z-index: 99999; pointer-events: none'
);
tray.ariaLabel = 'System notifications';
tray.ariaLive = 'polite';
document.body.append(tray);

export function showBanner(caption: Caption, onTap?: () => void) {
  const banner = card(caption, () => {
    banner.remove();
    onTap?.();
  });
  tray.append(banner);
  setTimeout(() => banner.remove(), BANNER_MS);
}

export function clearBanners() {
  tray.replaceChildren();
}

/** Resolves to the chosen option, or to undefined when the dialog is dismissed. */
export function choose<Option extends Caption>(heading: string, options: Option[]) {
  return new Promise<Option | undefined>((resolve) => {
    const dialog: HTMLDialogElement = element(
      'dialog',
      `${SURFACE}; width: 300px; padding: 20px`,
      element('h2', 'margin: 0 0 12px; font-size: 18px', heading),
      ...options.map((option) => card(option, () => dialog.close(option.title))),
      card({ title: 'Cancel', body: '' }, () => dialog.close())
    );
    dialog.ariaLabel = heading;
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(options.find(({ title }) => title === dialog.returnValue));
    });
    document.body.append(dialog);
    dialog.showModal();
  });
}
