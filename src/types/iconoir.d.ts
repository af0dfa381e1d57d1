// Types the per-icon files that assets/icons.ts imports. A module pattern allows only one wildcard, and a module
// that has its own declarations takes precedence over this one.
declare module '*.js' {
    const icon: import('react').ComponentType<import('react-native-svg').SvgProps>;

    export default icon;
}
