// Package content embeds the question bank.
package content

import "embed"

// Files holds one CSV file per category.
//
//go:embed *.csv
var Files embed.FS
