// Metro does not tree-shake, so only these two of gl-matrix's entry points are imported.
// This file is CommonJS because Node's ESM resolver rejects directory entry points.
exports.quat = require("gl-matrix/quat");
exports.vec3 = require("gl-matrix/vec3");
