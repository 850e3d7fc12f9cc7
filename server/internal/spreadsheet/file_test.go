package spreadsheet_test

import (
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/spreadsheet"
)

func createFile(t *testing.T, content string) (path string) {
	t.Helper()
	path = filepath.Join(t.TempDir(), "bank.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestLoadFileRefusesAFilePastTheSizeLimit(t *testing.T) {
	path := createFile(t, "")
	require.NoError(t, os.Truncate(path, spreadsheet.MaxFileBytes+1))

	_, err := spreadsheet.LoadFile(path)

	assert.EqualError(t, err, path+": the file is larger than the limit of 100 MiB; split it")
}

func TestFailedSaveKeepsTheExistingFile(t *testing.T) {
	path := createFile(t, "earlier")

	err := spreadsheet.SaveFile(path, func(output io.Writer) error {
		_, _ = io.WriteString(output, "partial")
		return io.ErrShortWrite
	})

	require.ErrorIs(t, err, io.ErrShortWrite)
	file, err := spreadsheet.LoadFile(path)
	require.NoError(t, err)
	assert.Equal(t, "earlier", string(file.Content))
}
