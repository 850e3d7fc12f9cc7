package main

import (
	"io"
	"os"
	"time"

	"github.com/schollz/progressbar/v3"
	"golang.org/x/term"
)

const progressRedrawInterval = 100 * time.Millisecond

// progressDisplay shows one progress bar at a time. A failure to draw it does not stop the import.
type progressDisplay struct {
	output io.Writer
	bar    *progressbar.ProgressBar
}

// startStage implements importer.StageListener. An unknown rowCount shows a spinner and a counter.
func (d *progressDisplay) startStage(description string, rowCount int) (onRow func()) {
	d.clearBar()
	d.bar = progressbar.NewOptions(rowCount,
		progressbar.OptionSetWriter(d.output),
		progressbar.OptionSetDescription(description),
		progressbar.OptionShowCount(),
		progressbar.OptionThrottle(progressRedrawInterval),
		progressbar.OptionSetSpinnerChangeInterval(0),
	)
	return func() { _ = d.bar.Add(1) }
}

func (d *progressDisplay) clearBar() {
	if d.bar != nil {
		_ = d.bar.Clear()
	}
}

func isTerminal(output io.Writer) bool {
	file, isFile := output.(*os.File)
	return isFile && term.IsTerminal(int(file.Fd()))
}
