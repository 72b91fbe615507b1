package illustration

import (
	"image"
	"math"
	"math/rand/v2"
)

// Scenes maps a name to the function that draws it.
var Scenes = map[string]func() image.Image{
	"campus":  drawCampus,
	"library": drawLibrary,
	"desert":  drawDesert,
	"coast":   drawCoast,
	"hills":   drawHills,
}

func drawCampus() image.Image {
	const wallColor, windowColor, groundColor = 0x3B2A72, 0xFFD27A, 0x1E1742
	canvas := newCanvas(0x4A34B0, 0xFFA66B)
	canvas.fillCircle(0xFFE2A8, point{850, 390}, 120)
	canvas.fillRidge(0xB0609A, 540, 26, 1)
	canvas.fillCircle(wallColor, point{560, 400}, 105)
	canvas.fillRectangle(wallColor, 556, 255, 8, 50)
	canvas.fillRectangle(wallColor, 420, 400, 280, 290)
	canvas.fillRectangle(wallColor, 210, 490, 700, 200)
	canvas.fillArch(windowColor, 510, 500, 100, 190)
	for index := range 4 {
		canvas.fillArch(windowColor, 240+float64(index)*62, 545, 36, 100)
		canvas.fillArch(windowColor, 658+float64(index)*62, 545, 36, 100)
	}
	canvas.fillRectangle(groundColor, 0, 690, width, 110)
	canvas.fillPolygon(0x6B4A8C, point{510, 690}, point{610, 690}, point{720, height}, point{400, height})
	drawPalm(canvas, groundColor, point{110, 700}, 380, 30)
	drawPalm(canvas, groundColor, point{1080, 700}, 420, -40)
	drawPalm(canvas, groundColor, point{975, 700}, 240, -12)
	return canvas.RGBA
}

func drawLibrary() image.Image {
	spineColors := []uint32{0x2EC4B6, 0xF3C44B, 0xF46D75, 0x4F9DDE, 0xA996FF, 0xF4EBDD}
	canvas, random := newCanvas(0x33306B, 0x1F1D45), rand.New(rand.NewPCG(7, 7))
	for _, shelfTop := range []float64{245, 500, 755} {
		for left := 24.0; left < width-70; {
			spineWidth, spineHeight := 34+30*random.Float64(), 140+65*random.Float64()
			if random.IntN(9) > 0 {
				canvas.fillRectangle(spineColors[random.IntN(len(spineColors))], left, shelfTop-spineHeight, spineWidth, spineHeight)
				canvas.fillRectangle(0x2A2858, left+7, shelfTop-spineHeight+22, spineWidth-14, 7)
				canvas.fillRectangle(0x2A2858, left+7, shelfTop-30, spineWidth-14, 4)
			}
			left += spineWidth + 5
		}
		canvas.fillRectangle(0xC98F5E, 0, shelfTop, width, 18)
	}
	return canvas.RGBA
}

func drawDesert() image.Image {
	canvas, random := newCanvas(0x0F1238, 0x6A48B8), rand.New(rand.NewPCG(3, 3))
	for range 140 {
		canvas.fillCircle(0xF4EBDD, point{random.Float64() * width, random.Float64() * 500}, 1+2*random.Float64())
	}
	canvas.fillCircle(0xFFF1C9, point{760, 210}, 72)
	canvas.fillRidge(0x8A559E, 510, 36, 0.4)
	canvas.fillRidge(0x5C3884, 590, 40, 2.6)
	canvas.fillRidge(0x2C1D55, 690, 18, 4.2)
	canvas.fillPolygon(0xF46D75, point{380, 730}, point{510, 555}, point{640, 730})
	canvas.fillPolygon(0xFFD27A, point{470, 730}, point{510, 620}, point{550, 730})
	return canvas.RGBA
}

func drawCoast() image.Image {
	canvas := newCanvas(0x4F9DDE, 0xFFF4DC)
	canvas.fillCircle(0xFFF1C9, point{420, 220}, 85)
	canvas.fillRectangle(0x1C8FA8, 0, 440, width, 360)
	canvas.fillPolygon(0xFFFFFF, point{640, 470}, point{640, 270}, point{760, 470})
	canvas.fillPolygon(0xF46D75, point{628, 470}, point{628, 320}, point{560, 470})
	canvas.fillPolygon(0x262748, point{550, 482}, point{775, 482}, point{738, 520}, point{585, 520})
	canvas.fillRidge(0x2EC4B6, 570, 14, 1)
	canvas.fillRidge(0xE8FAF6, 660, 22, 3)
	canvas.fillRidge(0xF3D59B, 682, 24, 3.2)
	drawPalm(canvas, 0x14524F, point{1060, 790}, 480, -70)
	return canvas.RGBA
}

func drawHills() image.Image {
	canvas := newCanvas(0x8FD3E8, 0xFFE9C2)
	canvas.fillCircle(0xFFF8E4, point{760, 270}, 100)
	for index, ridgeColor := range []uint32{0x9CC7C4, 0x62A9A0, 0x34857A, 0x1B5E57} {
		canvas.fillRidge(ridgeColor, 370+float64(index)*105, 55-float64(index)*10, 1.9*float64(index))
	}
	for _, base := range []point{{130, 790}, {310, 820}, {900, 810}, {1080, 770}} {
		canvas.fillRectangle(0x0F3B39, base.x-9, base.y-90, 18, 90)
		for tier := range 4 {
			halfWidth, bottom := 115-24*float64(tier), base.y-70-48*float64(tier)
			canvas.fillPolygon(0x0F3B39, point{base.x - halfWidth, bottom}, point{base.x, bottom - 80}, point{base.x + halfWidth, bottom})
		}
	}
	return canvas.RGBA
}

func drawPalm(canvas canvas, rgb uint32, base point, trunkHeight, lean float64) {
	crown := point{base.x + lean, base.y - trunkHeight}
	canvas.fillPolygon(rgb, point{base.x - 13, base.y}, point{crown.x - 6, crown.y}, point{crown.x + 6, crown.y}, point{base.x + 13, base.y})
	frondLength := trunkHeight * 0.42
	for index := range 9 {
		sine, cosine := math.Sincos(math.Pi * (float64(index) - 0.5) / 7)
		// The outline runs to the tip along the upper edge and back along the lower one.
		canvas.fillPolygon(rgb, sampleCurve(func(progress float64) point {
			distance, thickness := 1-math.Abs(2*progress-1), 0.08*math.Sin(2*math.Pi*progress)
			return point{
				crown.x + frondLength*(distance*cosine+thickness*sine),
				crown.y + frondLength*(0.4*distance*distance-distance*sine+thickness*cosine),
			}
		})...)
	}
}
