package textnorm

import (
	"regexp"
	"strings"
	"unicode"
)

// A word of either script is transcribed into one alphabet, with one byte for each phoneme.
// Lowercase letters have their English value. The other phonemes are:
//
//	A I U  long vowels         C  sh, ش    T  th, ث    D  dh, ذ    Z  ظ    X  kh, خ    G  gh, غ
//	c      Latin ch, which is ش in French and خ or ك elsewhere
//	+      the h of a Latin digraph, which can also be a consonant of its own, as in "Fathi"
//	'      ع, which Latin spellings omit or write as a vowel
//	H      a final h or ة, which is often silent
//	Y      a final ي or ى, which is i or a

var latinPhonemes = strings.NewReplacer(
	"tch", "C", "sch", "C", "sh", "C+", "ch", "c+", "kh", "X+", "gh", "G+", "th", "T+", "dh", "D+", "zh", "Z+", "ph", "f",
	"dj", "j", "ck", "k", "cce", "kse", "cci", "ksi", "ce", "se", "ci", "si", "cy", "sy", "c", "k", "x", "ks",
	"gue", "ge", "gui", "gi",
	"aa", "A", "ee", "I", "ii", "I", "oo", "U", "ou", "U", "uu", "U",
)

var arabicPhonemes = strings.NewReplacer(
	"الله", "lAh", "تش", "C",
	"ا", "A", "ب", "b", "ت", "t", "ث", "T", "ج", "j", "ح", "h", "خ", "X", "د", "d", "ذ", "D", "ر", "r", "ز", "z",
	"س", "s", "ش", "C", "ص", "s", "ض", "D", "ط", "t", "ظ", "Z", "ع", "'", "غ", "G", "ف", "f", "ق", "q", "ك", "k",
	"ل", "l", "م", "m", "ن", "n", "ه", "h", "و", "w", "ي", "y", "ء", "",
	"پ", "p", "چ", "C", "ژ", "j", "گ", "g", "ڤ", "v", "ڨ", "g", "ڭ", "g",
)

// innerArticle matches the article inside a compound, where it has many spellings: "abdulrahman",
// "abderrahman", "nuraldin", "noureddine".
var innerArticle = regexp.MustCompile(`^(abd|عبد)(?:[aeiou]{0,2}l|ال)(.{3,})|^(.{3,}?)(?:[aeu]l|ال)(d(?:i|ee|ie)ne?|دين)$`)

// transcribe returns the phonemes of a folded word, or "" for a number or a word of another script.
func transcribe(word string) (phonemes string, isArabic bool) {
	if strings.HasPrefix(word, "abd") || strings.Contains(word, "ld") || strings.HasPrefix(word, "عبد") || strings.HasSuffix(word, "الدين") {
		word = innerArticle.ReplaceAllString(word, "$1$2$3$4")
	}
	isArabic = strings.ContainsFunc(word, func(character rune) bool { return unicode.Is(unicode.Arabic, character) })
	if isArabic {
		phonemes = arabicPhonemes.Replace(word)
	} else {
		phonemes = removeDoubling(latinPhonemes.Replace(word))
	}
	if strings.ContainsFunc(phonemes, func(character rune) bool { return character > unicode.MaxASCII || unicode.IsDigit(character) }) {
		return "", false
	}
	if stem, hasSuffix := strings.CutSuffix(phonemes, "h"); hasSuffix && !strings.HasSuffix(word, "ح") {
		return stem + "H", isArabic
	}
	if stem, hasSuffix := strings.CutSuffix(phonemes, "y"); hasSuffix && isArabic {
		return stem + "Y", isArabic
	}
	return phonemes, isArabic
}

// removeDoubling writes a doubled letter once, as Arabic does. A longer run is not a spelling of any name, and stays.
func removeDoubling(phonemes string) string {
	result := make([]byte, 0, len(phonemes))
	for index := range len(phonemes) {
		isSecond := index >= 1 && phonemes[index] == phonemes[index-1]
		isThird := isSecond && index >= 2 && phonemes[index] == phonemes[index-2]
		if !isSecond || isThird {
			result = append(result, phonemes[index])
		}
	}
	return string(result)
}
