// Package migrations embeds the schema migrations that golang-migrate applies.
package migrations

import "embed"

// Files holds one up and one down migration per schema version.
//
//go:embed *.sql
var Files embed.FS
