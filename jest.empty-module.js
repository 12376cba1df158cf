// Jest resolves style sheet imports to this module.
