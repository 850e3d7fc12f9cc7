package spreadsheet

import (
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
)

var errFileTooLarge = fmt.Errorf("the file is larger than the limit of %d MiB; split it", MaxFileBytes>>20)

// File is a CSV or XLSX file in memory.
type File struct {
	Name    string
	Content []byte
}

// LoadFile reads the file at path. It refuses a file above MaxFileBytes without reading it.
func LoadFile(path string) (File, error) {
	input, err := os.Open(path)
	if err != nil {
		return File{}, err
	}
	defer input.Close()
	info, err := input.Stat()
	if err != nil {
		return File{}, err
	}
	if info.Size() > MaxFileBytes {
		return File{}, fmt.Errorf("%s: %w", path, errFileTooLarge)
	}
	// A pipe reports no size, so the read has the limit too.
	content, err := io.ReadAll(io.LimitReader(input, MaxFileBytes+1))
	if err != nil {
		return File{}, err
	}
	if len(content) > MaxFileBytes {
		return File{}, fmt.Errorf("%s: %w", path, errFileTooLarge)
	}
	return File{Name: path, Content: content}, nil
}

// SaveFile creates or replaces the file at path with the output of write. After a failure, path is
// unchanged.
func SaveFile(path string, write func(io.Writer) error) error {
	temporary, err := os.CreateTemp(filepath.Dir(path), filepath.Base(path)+".*.tmp")
	if err != nil {
		return fmt.Errorf("create %s: %w", path, err)
	}
	defer os.Remove(temporary.Name())
	if err := errors.Join(write(temporary), temporary.Sync(), temporary.Close()); err != nil {
		return fmt.Errorf("write %s: %w", path, err)
	}
	return os.Rename(temporary.Name(), path)
}
