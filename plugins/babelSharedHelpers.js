// expo-router is published with TypeScript's import helpers repeated in over a hundred files. Each
// copy is compiled and run at launch, and makes its own copy of React. Babel's are shared and cached.
const SHARED = { __importStar: "interopRequireWildcard", __importDefault: "interopRequireDefault" };

/** What `__importStar` is built from. */
const PARTS = ["__setModuleDefault", "__createBinding"];

module.exports = ({ template }) => ({
  visitor: {
    Program({ scope }) {
      for (const [name, helper] of Object.entries(SHARED)) {
        const shared = template.expression.ast(`require("@babel/runtime/helpers/${helper}")`);
        scope.getOwnBinding(name)?.path.get("init").replaceWith(shared);
      }
      scope.crawl();
      for (const name of PARTS) {
        const part = scope.getOwnBinding(name);
        if (part && !part.referenced) part.path.remove();
      }
    },
  },
});
