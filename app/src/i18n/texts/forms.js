export default { th: {}, en: {} };
