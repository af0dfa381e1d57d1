export interface ScreenPrivacy {
    /** Blanks the app in the app switcher. Screenshots stay allowed. */
    setAppSwitcherHidden(isHidden: boolean): Promise<void>;
    /** Dismisses an open system sheet (share sheet, photo picker) where the platform allows it. */
    dismissSystemSheets(): Promise<void>;
}
