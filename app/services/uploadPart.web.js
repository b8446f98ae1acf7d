export const uploadPart = async (uri) => (await fetch(uri)).blob();
