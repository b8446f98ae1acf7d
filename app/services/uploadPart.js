/** What FormData takes as the file at this address. */
export const uploadPart = async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
