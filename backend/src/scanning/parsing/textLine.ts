/** One line of text from one recognition pass. */
export interface TextLine {
  text: string;
  /** The vertical position in character heights, comparable between passes over one photo. */
  position: number;
  /** From 0 to 1. */
  confidence: number;
}
