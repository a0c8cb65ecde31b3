/** A phone runs one copy of the app. */
export function tellOtherTabs(_message: unknown): void {}

export function hearOtherTabs(_listener: (message: unknown) => void): void {}
