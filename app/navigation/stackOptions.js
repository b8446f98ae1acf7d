export const stackOptions = () => ({ headerShown: false });

export const screenLayout = undefined;
