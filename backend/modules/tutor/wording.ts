const plain = (text: string) => text.toLowerCase().replace(/[\s'’ʼ]+/g, '');

export const sameWording = (first: string, second: string) => plain(first) === plain(second);

export const holdsWording = (text: string, part: string) => plain(text).includes(plain(part));
