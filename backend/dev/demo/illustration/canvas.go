// Package illustration draws the pictures of the demo posts.
package illustration

import (
	"image"
	"image/color"
	"image/draw"
	"math"

	"golang.org/x/image/vector"
)

const (
	width  = 1200
	height = 800
)

type point struct{ x, y float64 }

// canvas fills anti-aliased shapes. Colors are 0xRRGGBB.
type canvas struct{ *image.RGBA }

// newCanvas returns a canvas with a vertical gradient.
func newCanvas(topColor, bottomColor uint32) canvas {
	pixels := image.NewRGBA(image.Rect(0, 0, width, height))
	top, bottom := toRGBA(topColor), toRGBA(bottomColor)
	for y := range height {
		mix := func(from, to uint8) uint8 { return uint8(int(from) + (int(to)-int(from))*y/height) }
		rowColor := color.RGBA{mix(top.R, bottom.R), mix(top.G, bottom.G), mix(top.B, bottom.B), 0xFF}
		draw.Draw(pixels, image.Rect(0, y, width, y+1), image.NewUniform(rowColor), image.Point{}, draw.Src)
	}
	return canvas{pixels}
}

func toRGBA(rgb uint32) color.RGBA {
	return color.RGBA{uint8(rgb >> 16), uint8(rgb >> 8), uint8(rgb), 0xFF}
}

func (canvas canvas) fillPolygon(rgb uint32, points ...point) {
	var bounds image.Rectangle
	for _, vertex := range points {
		bounds = bounds.Union(image.Rect(int(vertex.x)-1, int(vertex.y)-1, int(vertex.x)+2, int(vertex.y)+2))
	}
	bounds = bounds.Intersect(canvas.Rect)
	rasterizer := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	addVertex := rasterizer.MoveTo
	for _, vertex := range points {
		addVertex(float32(vertex.x)-float32(bounds.Min.X), float32(vertex.y)-float32(bounds.Min.Y))
		addVertex = rasterizer.LineTo
	}
	rasterizer.ClosePath()
	rasterizer.Draw(canvas.RGBA, bounds, image.NewUniform(toRGBA(rgb)), image.Point{})
}

func (canvas canvas) fillRectangle(rgb uint32, left, top, rectangleWidth, rectangleHeight float64) {
	right, bottom := left+rectangleWidth, top+rectangleHeight
	canvas.fillPolygon(rgb, point{left, top}, point{right, top}, point{right, bottom}, point{left, bottom})
}

func (canvas canvas) fillCircle(rgb uint32, center point, radius float64) {
	canvas.fillPolygon(rgb, sampleCurve(func(progress float64) point {
		sine, cosine := math.Sincos(2 * math.Pi * progress)
		return point{center.x + radius*cosine, center.y + radius*sine}
	})...)
}

func (canvas canvas) fillArch(rgb uint32, left, top, archWidth, archHeight float64) {
	canvas.fillCircle(rgb, point{left + archWidth/2, top + archWidth/2}, archWidth/2)
	canvas.fillRectangle(rgb, left, top+archWidth/2, archWidth, archHeight-archWidth/2)
}

// fillRidge fills the area below a wavy line around baseline.
func (canvas canvas) fillRidge(rgb uint32, baseline, amplitude, phase float64) {
	outline := sampleCurve(func(progress float64) point {
		return point{progress * width, baseline + amplitude*(math.Sin(5*progress+phase)+0.35*math.Sin(11*progress+2*phase))}
	})
	canvas.fillPolygon(rgb, append(outline, point{width, height}, point{0, height})...)
}

// sampleCurve evaluates curve from progress 0 to 1.
func sampleCurve(curve func(progress float64) point) []point {
	const segmentCount = 96
	points := make([]point, segmentCount+1)
	for index := range points {
		points[index] = curve(float64(index) / segmentCount)
	}
	return points
}
