module.exports = async () => void globalThis.demoServer?.kill();
