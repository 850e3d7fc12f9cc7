package: httpapi
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
# The models are in a package without Gin, so that domain packages can use them.
additional-imports:
  - alias: .
    package: witmark/server/api
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  nullable-type: true
  # A WebSocket upgrade needs the raw connection, which the strict interface hides.
  exclude-tags: [live]
