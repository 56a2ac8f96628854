jest.mock('expo-clipboard', () => {
    let held = '';
    return {
        getStringAsync: async () => held,
        async setStringAsync(text) {
            held = text;
            return true;
        },
    };
});
