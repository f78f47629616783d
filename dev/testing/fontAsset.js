// Jest loads this module in place of a font file, as Metro would yield an asset id.
module.exports = 1;
