# For a server process that must poll nothing.
publishers: {}
sources: []
