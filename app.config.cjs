module.exports = ({ config }) => ({ ...config, extra: { apiUrl: process.env.LANAI_API_URL || undefined } });
