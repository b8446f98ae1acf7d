export const stackOptions = () => ({ headerShown: false });

export const screenLayout = ({ children }) => children;
