module.exports = {
    dependencies: {
        // ML Kit sends usage metrics and has no opt-out on iOS, where the app uses Vision instead.
        '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
    },
};
